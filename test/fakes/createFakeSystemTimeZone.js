export function createFakeSystemTimeZone() {
  return {
    // Subtraction, because negating the offset of UTC gives -0.
    getUtcOffsetMinutes: jest.fn(
      async () => 0 - new Date().getTimezoneOffset(),
    ),
    reloadRuntime: jest.fn(async () => {}),
  };
}
