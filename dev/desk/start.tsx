import { createRoot } from 'react-dom/client';

import { DeskContext } from '../parts/useDesk';
import { createDesk } from './desk';
import { takeOptions } from './options';
import { Page } from './Page';

export async function startDesk(root: HTMLElement): Promise<void> {
  const options = takeOptions();
  window.desk = await createDesk(options);
  createRoot(root).render(
    <DeskContext value={window.desk}>
      <Page screenOnly={options.desk === 'off'} />
    </DeskContext>,
  );
}
