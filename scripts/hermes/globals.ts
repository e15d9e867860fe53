// Chai builds on these two as it loads. The rules use neither.
Object.assign(globalThis, {
  Event: class {},
  EventTarget: class {
    dispatchEvent(): void {}
  },
});
