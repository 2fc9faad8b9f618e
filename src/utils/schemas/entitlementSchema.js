import * as v from "valibot";

const optionalTimestampSchema = v.nullable(v.pipe(v.string(), v.isoTimestamp()));

export const entitlementSchema = v.object({
  premium: v.boolean(),
  plan: v.picklist(["none", "monthly", "lifetime"]),
  expiresAt: optionalTimestampSchema,
  hasSubscription: v.boolean(),
  lastVerifiedAt: optionalTimestampSchema,
});
