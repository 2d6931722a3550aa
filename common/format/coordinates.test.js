import { formatCoordinates, parseCoordinates } from './coordinates';

describe('parseCoordinates', () => {
  it.each([
    '48.8584, 2.2945',
    '48.8584,2.2945',
    ' (48.8584 2.2945)\n',
    '48.8584\t2.2945',
    '48,8584 2,2945',
    '48,8584; 2,2945',
    '48,8584, 2,2945',
    '48,8584,2,2945',
    'Lat: 48.8584, Lon: 2.2945',
    'lng=2.2945 lat=48.8584',
    '48.8584° N, 2.2945° E',
    '2.2945e 48.8584n',
    'N 48.8584 E 2.2945',
    '48°51\'30.2"N 2°17\'40.2"E',
    '48° 51′ 30,2″ N, 2° 17′ 40,2″ E',
    "N 48° 51.504' E 002° 17.670'",
    'geo:48.8584,2.2945;u=35',
    'geo:0,0?q=48.8584,2.2945(Gate)',
    'https://www.google.com/maps/@48.8584,2.2945,17z',
    'https://www.google.com/maps/place/Gate/@48.1,2.1,17z/data=!3d48.8584!4d2.2945',
    'https://www.google.com/maps/search/?api=1&query=48.8584%2C2.2945',
    'Meet here: https://maps.apple.com/?ll=48.8584,2.2945&q=Gate',
    'https://www.openstreetmap.org/?mlat=48.8584&mlon=2.2945#map=17/48.1/2.1',
    'https://www.openstreetmap.org/#map=17/48.8584/2.2945',
  ])('reads %j', (text) => {
    expect(parseCoordinates(text)).toEqual({
      lat: expect.closeTo(48.8584, 4),
      lng: expect.closeTo(2.2945, 4),
    });
  });

  it.each(['-0.5, -56.25', '−0,5 −56,25', '0.5 S 56.25 W', "0°30'S 56°15'O", "-0°30' -56°15'"])(
    'reads the southern and western point %j',
    (text) => {
      expect(parseCoordinates(text)).toEqual({ lat: -0.5, lng: -56.25 });
    },
  );

  it.each([
    '',
    '12 rue de la Paix',
    '12, 14',
    '48,85',
    '91.5, 2.5',
    '48.5, 181.5',
    '48.5 N 2.5 S',
    "48°75'N 2°17'E",
    'geo:0,0?q=Main+Street',
    'https://maps.app.goo.gl/abc123',
  ])('returns null for %j', (text) => {
    expect(parseCoordinates(text)).toBeNull();
  });
});

describe('formatCoordinates', () => {
  it('writes five decimals', () => {
    expect(formatCoordinates({ lat: -34.9, lng: 2.294481 })).toBe('-34.90000, 2.29448');
  });
});
