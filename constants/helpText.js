export const TACHOGRAPH_DIFFERENCES = [
  'Hourhaul knows only what you tap. A tachograph switches to driving by itself and rounds to whole minutes.',
  'A tachograph’s display resets your driving time during availability. Hourhaul counts only a break or rest.',
  'A tachograph counts the week in UTC. Hourhaul uses your home time zone.',
  'Where the rules can be read two ways, Hourhaul takes the reading that gives you less time.',
];

export const NOT_CALCULATED = [
  'Ferry and train crossings',
  'Multi-manning',
  'GB passenger rules and the coach 12-day derogation',
  'US, Canadian and Northern Ireland domestic rules',
  'Weeks that mix rule sets',
  'Article 12 emergency extensions',
  'Two reduced weekly rests in a row abroad',
  'A 69-hour rest counted as two weekly rests',
  'The ban on taking a regular weekly rest in the cab',
  'GB exemptions',
];
