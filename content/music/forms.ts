export type Treatment = 'silent' | 'plain' | 'embellished' | 'outline' | 'improvised';

/** `sparse` has chords and bass, `light` adds drums, and `full` adds the pad and a moving bass. */
export type Density = 'sparse' | 'light' | 'full';

export interface SectionPlan {
  theme: 'themeA' | 'themeB';
  soloist: 'lead' | 'second';
  treatment: Treatment;
  density: Density;
  /** What the second soloist plays beside the lead. */
  countermelody?: 'parallel' | 'independent';
}

const A_LEAD = { theme: 'themeA', soloist: 'lead' } as const;
const B_LEAD = { theme: 'themeB', soloist: 'lead' } as const;
const A_SECOND = { theme: 'themeA', soloist: 'second' } as const;
const B_SECOND = { theme: 'themeB', soloist: 'second' } as const;

export const INTRO: SectionPlan = { ...A_LEAD, treatment: 'silent', density: 'sparse' };
export const CODA: SectionPlan = { ...A_LEAD, treatment: 'outline', density: 'sparse' };
export const REPRISE: SectionPlan[] = [
  { ...B_LEAD, treatment: 'plain', density: 'full', countermelody: 'parallel' },
  { ...A_LEAD, treatment: 'plain', density: 'light', countermelody: 'independent' },
];

/** The sections between the intro and the reprise. A piece plays as many as its tempo needs. */
export const FORMS = {
  song: [
    { ...A_LEAD, treatment: 'plain', density: 'light' },
    { ...A_LEAD, treatment: 'embellished', density: 'full', countermelody: 'independent' },
    { ...B_SECOND, treatment: 'plain', density: 'light' },
    { ...A_LEAD, treatment: 'improvised', density: 'full' },
    { ...A_SECOND, treatment: 'outline', density: 'sparse' },
    { ...A_SECOND, treatment: 'improvised', density: 'full' },
    { ...B_LEAD, treatment: 'improvised', density: 'full' },
    { ...A_SECOND, treatment: 'embellished', density: 'light' },
    { ...A_LEAD, treatment: 'plain', density: 'full', countermelody: 'parallel' },
    { ...A_LEAD, treatment: 'improvised', density: 'light' },
  ],
  alternating: [
    { ...A_LEAD, treatment: 'plain', density: 'light' },
    { ...B_SECOND, treatment: 'plain', density: 'full' },
    { ...A_LEAD, treatment: 'embellished', density: 'full', countermelody: 'independent' },
    { ...B_LEAD, treatment: 'improvised', density: 'light' },
    { ...A_SECOND, treatment: 'plain', density: 'sparse' },
    { ...B_SECOND, treatment: 'improvised', density: 'full' },
    { ...A_LEAD, treatment: 'improvised', density: 'full' },
    { ...B_LEAD, treatment: 'outline', density: 'light', countermelody: 'independent' },
    { ...A_SECOND, treatment: 'embellished', density: 'full' },
    { ...A_LEAD, treatment: 'outline', density: 'light' },
  ],
  arch: [
    { ...A_LEAD, treatment: 'plain', density: 'sparse' },
    { ...A_SECOND, treatment: 'embellished', density: 'full' },
    { ...B_LEAD, treatment: 'embellished', density: 'full' },
    { ...A_LEAD, treatment: 'improvised', density: 'light', countermelody: 'independent' },
    { ...A_SECOND, treatment: 'improvised', density: 'full' },
    { ...B_SECOND, treatment: 'outline', density: 'light' },
    { ...A_LEAD, treatment: 'embellished', density: 'full', countermelody: 'parallel' },
    { ...B_LEAD, treatment: 'improvised', density: 'full' },
    { ...A_SECOND, treatment: 'plain', density: 'sparse' },
    { ...A_LEAD, treatment: 'improvised', density: 'light' },
  ],
} satisfies Record<string, SectionPlan[]>;

export type FormName = keyof typeof FORMS;
