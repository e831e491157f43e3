import type { PostProcessorModule } from 'i18next';

/** Removes the second period of a sentence that ends in a value such as "7:00 a.m." or "16 janv.". */
export const duplicatePeriodProcessor: PostProcessorModule = {
  type: 'postProcessor',
  name: 'duplicatePeriod',
  process: (text) => text.replace(/([^.])\.\.(?= |$)/g, '$1.'),
};
