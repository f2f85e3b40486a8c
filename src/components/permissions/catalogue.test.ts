import { expect, test } from 'vitest';

import { describeLoss } from './catalogue';

test('losing notification access alone does not claim that the island stopped', () => {
  expect(describeLoss(['notificationAccess']).title).toBe('Notification access is off');
});

test('the banner names all that was lost', () => {
  expect(describeLoss(['accessibility'])).toEqual({
    title: 'The island has stopped',
    message: 'Accessibility is off. Grant it again to bring the island back.',
  });
  expect(describeLoss(['overlay', 'accessibility', 'notificationAccess']).message).toBe(
    'Display over other apps, Accessibility and Notification access are off. ' +
      'Grant them again to bring the island back.',
  );
});
