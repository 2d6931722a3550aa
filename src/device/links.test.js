import { Linking, Platform } from 'react-native';
import { links } from './links';

const EXPECTED_DIRECTIONS_URLS = {
  ios: 'maps://?daddr=48.85,-2.35&dirflg=d',
  android: 'geo:0,0?q=48.85,-2.35',
};

describe('native links', () => {
  it('dial only the digits of a phone number', async () => {
    await links.callPhone('+33 (6) 12-34;*#');

    expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+3361234');
  });

  it("open the phone's own maps app", async () => {
    await links.openDirections({ lat: 48.85, lng: -2.35 });

    expect(Linking.openURL).toHaveBeenLastCalledWith(EXPECTED_DIRECTIONS_URLS[Platform.OS]);
  });
});
