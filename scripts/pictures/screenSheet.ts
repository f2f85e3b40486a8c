import { ALONE_AND_STILL, newPhone, SCREEN, sheet, shoot, type Shot, type Studio } from './studio';

const ROUTES = { Home: '/', Appearance: '/appearance', Borders: '/borders' };

export async function screenSheet(studio: Studio): Promise<Buffer> {
  const phone = await newPhone(studio);
  await phone.open({ ...ALONE_AND_STILL, start: 'fresh' });
  const shots: Shot[] = [await shoot(phone, 'Set-up', SCREEN.height)];
  for (const [label, route] of Object.entries(ROUTES)) {
    await phone.open({ ...ALONE_AND_STILL, route });
    await phone.skip(10_000);
    shots.push(await shoot(phone, label, SCREEN.height));
  }
  return sheet(studio, shots.length, shots);
}
