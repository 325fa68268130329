export { evaluateRules } from './evaluateRules';
export { findInfringements } from './findInfringements';
export { planTrip } from './planner/planTrip';
