// A closed tab runs nothing, and a computer's network stays up when its screen sleeps.
export function defineBackgroundSync(): void {}
export async function setBackgroundSync(): Promise<void> {}
export async function keepScreenAwake(): Promise<void> {}
