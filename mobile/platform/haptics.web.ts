const still = (): void => {};

export const haptics = { select: still, success: still, error: still };
