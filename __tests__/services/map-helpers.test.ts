import { getMapsUrl } from '@/services/adapters/get-maps-url';
import { cacheUntilRejected } from '@/services/cache-until-rejected';

describe('getMapsUrl', () => {
  test('searches Apple Maps on an Apple device', () => {
    expect(getMapsUrl('8 Mill Road', true)).toBe('maps://?q=8%20Mill%20Road');
  });

  test('keeps the whole address inside the query of a geo URI', () => {
    expect(getMapsUrl('8 A&B Road #3', false)).toBe('geo:0,0?q=8%20A%26B%20Road%20%233');
  });
});

describe('cacheUntilRejected', () => {
  test('loads once for all callers', async () => {
    const load = jest.fn(async () => 'index');
    const getValue = cacheUntilRejected(load);

    await Promise.all([getValue(), getValue()]);

    expect(load).toHaveBeenCalledTimes(1);
  });

  test('loads again after a failure', async () => {
    const getValue = cacheUntilRejected(
      jest.fn().mockRejectedValueOnce(new Error('offline')).mockResolvedValue('index'),
    );
    await expect(getValue()).rejects.toThrow('offline');

    expect(await getValue()).toBe('index');
  });
});
