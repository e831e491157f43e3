import snoreRecordingCredits from './snoreRecordingCredits.generated.json';

/** Attributions stay as their owners wrote them, in every language. */
export interface Credit {
  title: string;
  author: string;
  license: string;
  sourceUrl: string;
}

export interface CreditSection {
  name: 'phases' | 'voices' | 'design' | 'snoring';
  credits: Credit[];
}

export const CREDIT_SECTIONS: CreditSection[] = [
  {
    name: 'phases',
    credits: [
      {
        title:
          'Motion and heart rate from a wrist-worn wearable and labeled sleep from polysomnography 1.0.0',
        author: 'Olivia Walch, PhysioNet',
        license: 'Open Data Commons Attribution License 1.0',
        sourceUrl: 'https://doi.org/10.13026/hmhs-py35',
      },
    ],
  },
  {
    name: 'voices',
    credits: [
      {
        title: 'Festival voice cmu_us_slt_arctic_hts',
        author: 'Nagoya Institute of Technology, Carnegie Mellon University',
        license: 'BSD-style',
        sourceUrl: 'http://festvox.org/cmu_arctic/',
      },
      {
        title: 'Flite voice rms',
        author: 'Carnegie Mellon University',
        license: 'BSD-style',
        sourceUrl: 'https://github.com/festvox/flite',
      },
      {
        title: 'SVOX Pico',
        author: 'SVOX AG',
        license: 'Apache 2.0',
        sourceUrl: 'https://github.com/naggety/picotts',
      },
      {
        title: 'HTS voice tohoku-f01',
        author: '© 2015 Intelligent Communication Network (Ito-Nose) Laboratory, Tohoku University',
        license: 'CC BY 4.0',
        sourceUrl: 'https://github.com/icn-lab/htsvoice-tohoku-f01',
      },
    ],
  },
  {
    name: 'design',
    credits: [
      {
        title: 'MuseScore General soundfont',
        author: 'S. Christian Collins, Frank Wen, Michael Cowgill et al.',
        license: 'MIT',
        sourceUrl: 'https://ftp.osuosl.org/pub/musescore/soundfont/MuseScore_General/',
      },
      {
        title: 'Manrope',
        author: '© 2018 The Manrope Project Authors',
        license: 'SIL Open Font License 1.1',
        sourceUrl: 'https://github.com/sharanda/manrope',
      },
      {
        title: 'Ionicons',
        author: 'Ionic',
        license: 'MIT',
        sourceUrl: 'https://github.com/ionic-team/ionicons',
      },
    ],
  },
  { name: 'snoring', credits: snoreRecordingCredits },
];
