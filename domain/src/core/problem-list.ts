export type ProblemDetails = Record<string, unknown>;

type Wording = string | ((details: ProblemDetails) => string);

/** An area's ways of saying no: each code with its HTTP status and its words. */
export type ProblemList = Record<string, { status: number; en: Wording; it: Wording }>;
