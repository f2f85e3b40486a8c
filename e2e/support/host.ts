import { hostPage } from '../../dev/hosting/staticPage';

/** Workers read the configuration afresh, and so find the address. */
export default async function host() {
  const { url, close } = await hostPage();
  process.env.EYOT_URL = url;
  return close;
}
