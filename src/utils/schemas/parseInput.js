import * as v from "valibot";
import { AppError } from "../AppError";

// A rule that a user can break has an error code as its message. Other issues keep valibot's own message.
const ERROR_CODE_PATTERN = /^[a-z_]+$/;

function convertIssueToError(issue) {
  const description = `${v.getDotPath(issue) ?? "input"} is invalid: ${issue.message}`;
  return ERROR_CODE_PATTERN.test(issue.message)
    ? new AppError(issue.message, description, { details: { maxLength: issue.requirement } })
    : new Error(description);
}

/** Returns the error that `parseInput` would throw, or null. A form shows it with `formatError`. */
export function findInputError(schema, input) {
  const { issues } = v.safeParse(schema, input, { abortEarly: true });
  return issues ? convertIssueToError(issues[0]) : null;
}

export function parseInput(schema, input) {
  const { issues, output } = v.safeParse(schema, input, { abortEarly: true });
  if (issues) {
    throw convertIssueToError(issues[0]);
  }
  return output;
}
