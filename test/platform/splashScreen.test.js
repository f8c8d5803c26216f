import { nativeBootSplash } from '../fakes/nativeModules/nativeBootSplash';
import { splashScreen } from '../../src/platform/splashScreen';

test('hides the splash screen with a fade', async () => {
  await splashScreen.hide();

  expect(nativeBootSplash.hide).toHaveBeenCalledWith(true);
});
