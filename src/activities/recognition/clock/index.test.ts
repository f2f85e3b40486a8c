import { describe, expect, it } from 'vitest';

import { NOW, read } from '../../../../dev/cases/samples';
import { recognise } from '../recognise';

const labelled = (...labels) => labels.map((title) => ({ title }));
const alarm = { category: 'alarm', hasFullScreenIntent: true, title: 'Gym', text: '07:00' };
const timer = { channelId: 'timers', flags: ['ongoing'], actions: labelled('Pause') };

describe('a ringing alarm', () => {
  it.each([
    ['Snooze 10 min', 'Stop'],
    ['暂停', '关闭'],
    ['10分钟后提醒', '关闭'],
    ['ปิดเสียงเตือนชั่วคราว', 'ปิด'],
    ['다시 알림', '해제'],
  ])('tells %s from %s in either order', (later, off) => {
    expect(read({ ...alarm, actions: labelled(later, off) })).toMatchObject({
      kind: 'alarm',
      snooze: 0,
      dismiss: 1,
    });
    expect(read({ ...alarm, actions: labelled(off, later) })).toMatchObject({
      snooze: 1,
      dismiss: 0,
    });
  });

  it.each([[['Ahirisha', 'Ondoa']], [['Stop', 'Cancel']]])('does not guess among %s', (labels) => {
    const reading = read({ ...alarm, actions: labelled(...labels) });
    expect(reading).toMatchObject({ label: 'Gym', detail: '07:00', snooze: null, dismiss: null });
    expect(reading.others.map(({ label }) => label)).toEqual(labels);
  });

  it('stays an alarm when the owner calls it "Timer" and allows no snooze', () => {
    const named = { ...alarm, channelId: 'alarm', title: 'Timer', actions: labelled('Dismiss') };
    expect(read(named).kind).toBe('alarm');
  });

  it('is known by its app where the phone names that app as a clock', () => {
    const raw = {
      key: 'key',
      packageName: 'org.example.dawn',
      postedAt: NOW,
      title: 'Up',
      hasFullScreenIntent: true,
    };
    const context = { now: NOW, locale: 'en', ownPackage: 'app.eyot', defaultDialer: null };
    expect(recognise(raw, { ...context, clockApps: [] }).kind).toBe('notification');
    expect(recognise(raw, { ...context, clockApps: [raw.packageName] }).kind).toBe('alarm');
  });
});

describe('a timer', () => {
  it.each([
    ['4:30', 270],
    ['1:04:30', 3870],
    ['٠٤:٣٠', 270],
    ['०४:३०', 270],
    ['4m 30s', 270],
    ['1 hr 5 min', 3900],
    ['4分30秒', 270],
    ['42', 42],
    ['4:30 left', 270],
  ])('reads %s as %i seconds', (title, seconds) => {
    expect(read({ ...timer, title, text: 'Rice' })).toMatchObject({
      label: 'Rice',
      endsAt: NOW + seconds * 1000,
    });
  });

  it('does not count down from a time of day', () => {
    expect(read({ ...timer, title: 'Ends at 14:35' })).toMatchObject({
      kind: 'timer',
      endsAt: null,
    });
  });

  it('keeps running whatever the owner called it', () => {
    const named = { ...timer, title: '4:30', text: 'Bread is finished' };
    expect(read({ ...named, actions: labelled('Pause', 'Stop') }).state).toBe('running');
    expect(read({ ...named, actions: labelled('रोकें') }).state).toBe('running');
    expect(read({ ...named, actions: labelled('暂停', '停止') }).state).toBe('running');
  });

  it('reads MetricStyle, running, paused and run out', () => {
    const metric = (value) => [{ label: 'Rice', countDown: true, ...value }];
    expect(read({ ...timer, metrics: metric({ zeroAt: NOW + 9000 }) })).toMatchObject({
      state: 'running',
      label: 'Rice',
      endsAt: NOW + 9000,
    });
    expect(read({ ...timer, metrics: metric({ pausedMs: 9000 }) })).toMatchObject({
      state: 'paused',
      remainingMs: 9000,
    });
    expect(
      read({ ...timer, metrics: metric({ zeroAt: NOW }), actions: labelled('Stop') }),
    ).toMatchObject({ state: 'ringing', dismiss: 0 });
  });

  it('rings as a timer in an unknown language, by its face at zero', () => {
    const customView = { texts: [{ text: '00:00' }, { text: 'Wali' }] };
    const firing = { category: 'alarm', hasFullScreenIntent: true, customView };
    expect(read(firing)).toMatchObject({ kind: 'timer', state: 'ringing', label: 'Wali' });
  });

  it('takes its full length from a bar that counts its seconds', () => {
    expect(read({ ...timer, title: '4:30', progress: { value: 30, max: 300 } }).durationMs).toBe(
      300_000,
    );
    expect(
      read({ ...timer, title: '4:30', progress: { value: 10, max: 100 } }).durationMs,
    ).toBeNull();
  });

  it('is not an offer that counts down', () => {
    const sale = { title: 'Sale ends', when: NOW + 9000, chronometer: { countDown: true } };
    expect(read(sale).kind).toBe('notification');
  });
});

describe('a stopwatch', () => {
  it('gives its start while it runs and its time while it is paused', () => {
    const stopwatch = { ...timer, channelId: 'stopwatch', title: '01:10' };
    expect(read(stopwatch)).toMatchObject({
      running: true,
      startedAt: NOW - 70_000,
      elapsedMs: null,
    });
    expect(read({ ...stopwatch, actions: labelled('Resume') })).toMatchObject({
      running: false,
      elapsedMs: 70_000,
    });
  });
});
