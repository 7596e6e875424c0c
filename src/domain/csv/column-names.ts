/**
 * The headers that each role answers to, best first, in the form that
 * `toWords` produces. To support another app, add its headers here.
 */
export const NAMES_BY_ROLE = {
  date: 'date, datetime, date time, date and time, timestamp, shot date, injection date, dose date, date taken, date of injection, entry date, weigh in date, measurement date, time of measurement, datum, fecha, data, day',
  time: 'time, shot time, injection time, time taken, time of day, uhrzeit, zeit, hora, heure, ora, tijd',
  utcOffset: 'utc offset',
  shot: 'shot, jab, injection, spritze, injektion, inyeccion, iniezione, injecao, injectie',
  medicine:
    'medicine, medication, medicine name, medication name, med, drug, brand, medikament, medicamento, medicament',
  dose: 'dose, dosage, dose taken, shot dose, injection dose, weekly dose, dose amount, dosis, mg',
  site: 'site, injection site, shot site, injection location, location, injektionsstelle, stelle, sitio',
  taken: 'taken, shot taken, injected',
  weight:
    'weight, recorded weight, body weight, bodyweight, recorded, actual weight, current weight, weigh in, gewicht, poids, peso, vikt, kg, stones, stone, st, pounds, lbs, lb',
  weightUnit: 'weight unit, weight units',
  doseUnit: 'dose unit, dose units, dosage unit',
  unit: 'unit, units',
  effects:
    'side effects, side effect, symptoms, symptom, effects, nebenwirkungen',
  severity: 'severity',
  mood: 'mood',
  shotNote: 'shot notes, shot note, jab notes, injection notes',
  dayNote: 'day notes, day note',
  note: 'note, notes, comment, comments, remarks, log, notiz, notizen, notas',
} as const;

export type ColumnRole = keyof typeof NAMES_BY_ROLE;

/** Other names for the standard side effects. */
export const NAMES_BY_EFFECT_TYPE = {
  nausea: 'nausea, nauseous, nauseas, nausees, ubelkeit',
  vomiting: 'vomiting, vomit, erbrechen, vomitos, vomissements',
  diarrhea: 'diarrhea, diarrhoea, durchfall, diarrea, diarrhee',
  constipation: 'constipation, constipated, verstopfung, estrenimiento',
  fatigue: 'fatigue, tiredness, tired, mudigkeit, fatiga',
  headache: 'headache, headaches, kopfschmerzen, dolor de cabeza, maux de tete',
  'reduced appetite':
    'reduced appetite, suppressed appetite, decreased appetite, loss of appetite',
  'injection-site reaction': 'injection site reaction, site reaction',
} as const;

/** Symptom columns that have no standard type, and keep their own name. */
export const OTHER_SYMPTOM_NAMES =
  'heartburn, acid reflux, reflux, indigestion, belching, burping, sulfur burps, bloating, gas, stomach pain, abdominal pain, dizziness, migraine, food noise, mood swings, metallic taste, hair loss, insomnia';

/** Columns that are neither a weighing nor a symptom, whatever their unit or values. */
export const IGNORED_NAME_PATTERN =
  /trend|average|avg|target|goal|mass|fat\b|muscle|bone|water|hydration|change|lost|level|calori|kalori|protein|carb|fib(er|re)|step|week|bmi/;
