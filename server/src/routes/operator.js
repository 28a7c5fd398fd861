import { createObjectSchema, STRING } from '../lib/schemas.js';
import { NO_TOKEN } from '../plugins/authentication.js';

const schema = {
  summary: "Get the operator's name, support contact and privacy policy URL",
  security: NO_TOKEN,
  response: {
    200: createObjectSchema({
      name: STRING,
      supportContact: STRING,
      privacyPolicyUrl: STRING,
    }),
  },
};

export const registerOperatorRoutes = async (app, { context: { config } }) => {
  app.get('/operator', { schema }, () => ({
    name: config.operatorName,
    supportContact: config.supportContact,
    privacyPolicyUrl: `${config.publicUrl}/privacy`,
  }));
};
