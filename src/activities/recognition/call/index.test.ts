import { describe, expect, it } from 'vitest';

import { NOW, read } from '../../../../dev/cases/samples';

const labelled = (labels) => labels.map((title) => ({ title }));
const active = { category: 'call', flags: ['ongoing'], title: 'Ines Marlow' };
const ringing = { ...active, hasFullScreenIntent: true };

describe('a ringing call', () => {
  it.each([
    ['Decline', 'Answer'],
    ['अस्वीकार करें', 'स्वीकार करें'],
    ['거절', '통화'],
    ['REDDET', 'YANITLA'],
    ['رَفض', 'قبُول'],
    ['Ignorer', 'Répondre'],
    ['挂断', '接听'],
  ])('tells %s from %s in either order', (no, yes) => {
    expect(read({ ...ringing, actions: labelled([no, yes]) })).toMatchObject({
      decline: 0,
      answer: 1,
    });
    expect(read({ ...ringing, actions: labelled([yes, no]) })).toMatchObject({
      decline: 1,
      answer: 0,
    });
  });

  it('lets the locale settle a word that answers in Arabic and declines in Persian', () => {
    const call = { ...ringing, actions: labelled(['رد']) };
    expect(read(call, 'ar-EG')).toMatchObject({ answer: 0, decline: null });
    expect(read(call, 'fa-IR')).toMatchObject({ answer: null, decline: 0 });
    expect(read(call, 'en-GB')).toMatchObject({ answer: null, decline: null });
  });

  it('leaves buttons in an unknown language under their own labels', () => {
    expect(read({ ...ringing, actions: labelled(['Kataa', 'Jibu']) })).toMatchObject({
      state: 'ringing',
      answer: null,
      decline: null,
      others: [
        { ref: 0, label: 'Kataa' },
        { ref: 1, label: 'Jibu' },
      ],
    });
  });

  it('does not choose between two ways to answer', () => {
    const actions = labelled(['Answer with audio', 'Answer with video', 'Decline']);
    expect(read({ ...ringing, actions })).toMatchObject({ answer: null, decline: 2 });
  });

  it.each(['End and answer', 'Do not answer', 'Älä vastaa'])(
    'does not take %s for Answer',
    (label) => {
      const actions = labelled([label, 'Decline']);
      expect(read({ ...ringing, actions })).toMatchObject({ answer: null, decline: 1 });
    },
  );

  it('does not answer with the button that sends a message', () => {
    const actions = [
      { title: 'Responder', semantic: 'reply' },
      ...labelled(['Recusar', 'Atender']),
    ];
    expect(read({ ...ringing, actions })).toMatchObject({ answer: 2, decline: 1 });
  });

  it('finds the number beside the name', () => {
    expect(read({ ...ringing, text: 'Mobile (202) 555-0143' })).toMatchObject({
      name: 'Ines Marlow',
      number: '(202) 555-0143',
    });
  });

  it('keeps a name that means "call" in another language', () => {
    expect(read({ ...ringing, title: 'Sanne Appel', text: 'Mobiel' }, 'nl-NL').name).toBe(
      'Sanne Appel',
    );
  });
});

describe('an active call', () => {
  it.each([
    'End call',
    'Leave',
    'Mettre fin à l’appel',
    'Finalizar llamada',
    '통화 종료',
    '通話を終了',
    'कॉल खत्म करें',
    'Aramayı sonlandır',
  ])('hangs up with %s', (label) => {
    const actions = labelled(['Stop sharing', label]);
    expect(read({ ...active, actions })).toMatchObject({ state: 'active', hangUp: 1 });
  });

  it('starts when its chronometer did, and does not hang up with another Stop', () => {
    const call = {
      ...active,
      chronometer: {},
      when: NOW - 5000,
      actions: labelled(['Stop sharing']),
    };
    expect(read(call)).toMatchObject({ startedAt: NOW - 5000, hangUp: null });
  });
});

describe('what is no call', () => {
  it('a missed call that offers to call back', () => {
    const actions = [{ title: 'Call back', iconName: 'ic_call' }, { title: 'Dismiss' }];
    expect(read({ category: 'call', title: 'Ines Marlow', actions }).kind).toBe('notification');
  });

  it('an invitation to accept or decline', () => {
    const offer = {
      title: 'New trip',
      hasFullScreenIntent: true,
      actions: labelled(['Accept', 'Decline']),
    };
    expect(read(offer).kind).toBe('notification');
  });

  it('a connection with a chronometer', () => {
    const vpn = {
      title: 'Connected',
      flags: ['ongoing'],
      chronometer: {},
      actions: labelled(['Disconnect']),
    };
    expect(read(vpn).kind).toBe('ignore');
  });
});
