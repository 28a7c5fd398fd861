export { completeFirstStep, dismissPrompt } from '../store/slices/prompts.js';
