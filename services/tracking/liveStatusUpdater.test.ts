import { launchTestApp } from '@/dev/testing/testApp';

let app;
beforeEach(async () => {
  app = await launchTestApp({ time: '2025-03-10T23:00Z' });
  await app.startNight();
});

async function getStatusAt(time) {
  await app.advanceTo(time);
  return app.platform.liveStatus.state.getState().content;
}

it('shows the start, the current phase and the alarm window', async () => {
  app.platform.conditions.setState({ forcedPhase: 'deep' });

  expect(await getStatusAt('23:05')).toEqual({
    start: Date.parse('2025-03-10T23:00Z'),
    title: 'Tracking your sleep',
    phaseText: 'Deep sleep',
    alarmText: 'Alarm 06:30–07:00',
  });
});

it('drops the phase when the sensor stops delivering', async () => {
  await app.advanceTo('23:05');

  app.platform.conditions.setState({ motion: 'noSamples' });

  expect(await getStatusAt('23:10')).toMatchObject({ phaseText: null });
});

it('disappears when the session stops', async () => {
  await app.tracking.stopSession();

  expect(await getStatusAt('23:01')).toBeNull();
});
