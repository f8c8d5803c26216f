export const splashScreen = {
  hide: async () => document.getElementById('splash')?.remove(),
};
