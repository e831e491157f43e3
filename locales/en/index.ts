import account from './account.json';
import alarm from './alarm.json';
import analytics from './analytics.json';
import checkIn from './checkIn.json';
import coach from './coach.json';
import common from './common.json';
import exportTexts from './export.json';
import health from './health.json';
import home from './home.json';
import library from './library.json';
import mixer from './mixer.json';
import onboarding from './onboarding.json';
import paywall from './paywall.json';
import player from './player.json';
import profile from './profile.json';
import settings from './settings.json';
import setup from './setup.json';
import sleep from './sleep.json';
import snoring from './snoring.json';
import sounds from './sounds.json';
import tracking from './tracking.json';

export const en = {
  account,
  alarm,
  analytics,
  checkIn,
  coach,
  common,
  export: exportTexts,
  health,
  home,
  library,
  mixer,
  onboarding,
  paywall,
  player,
  profile,
  settings,
  setup,
  sleep,
  snoring,
  sounds,
  tracking,
};
