import { fields } from './fields';

export const planningMessages = { fields };

export const planningErrors = {};
