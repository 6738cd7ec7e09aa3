import { repeatToLimit } from '../../modules/surerise-alarm/plugin/iosWav';

function tone(seconds: number, rate: number): Buffer {
  const samples = Buffer.from(Array.from({ length: seconds * rate * 2 }, (_, at) => at % 251));
  const header = Buffer.alloc(44);
  header.write('RIFF');
  header.writeUInt16LE(1, 20);
  header.writeUInt32LE(rate * 2, 28);
  header.write('data', 36);
  header.writeUInt32LE(samples.length, 40);
  return Buffer.concat([header, samples]);
}

describe('a tone prepared for iOS', () => {
  it.each([
    { seconds: 4, rate: 16_000, repeats: 7 },
    { seconds: 3, rate: 22_050, repeats: 9 },
    { seconds: 29, rate: 8000, repeats: 1 },
  ])('holds $repeats whole copies of $seconds s at $rate Hz', ({ seconds, rate, repeats }) => {
    const source = tone(seconds, rate);
    const result = repeatToLimit(source, 'a.wav');
    const expected = Buffer.concat(Array(repeats).fill(source.subarray(44)));

    expect(result.subarray(44).equals(expected)).toBe(true);
    expect(result.readUInt32LE(40)).toBe(expected.length);
    expect(result.readUInt32LE(4)).toBe(expected.length + 36);
    expect(result.subarray(8, 40)).toEqual(source.subarray(8, 40));
  });

  it.each([
    ['empty', tone(0, 8000)],
    ['30 seconds long', tone(30, 8000)],
    ['not a WAV file', Buffer.from('ID3')],
    ['compressed', tone(1, 8000).fill(2, 20, 21)],
  ])('is refused by name when it is %s', (_fault, file) => {
    expect(() => repeatToLimit(file, 'a.wav')).toThrow('a.wav must');
  });
});
