/** The Cloud Functions region nearest to Vietnam. `firebase.json` names it too. */
export const FUNCTIONS_REGION = 'asia-southeast1';
