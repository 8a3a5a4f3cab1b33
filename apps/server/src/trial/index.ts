export { prepareTrial } from './prepare-trial';
export { trialRoutes } from './trial-routes';
