export const DISCLAIMER_TITLE = 'A logbook, not medical advice';

export const DISCLAIMER_TEXT =
  'Sennight does not interpret symptoms or recommend doses. Ask your doctor or pharmacist.';
