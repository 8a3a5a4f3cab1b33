export { resumeTrial, seedTrial } from './prepare-trial';
export { trialRoutes } from './trial-routes';
