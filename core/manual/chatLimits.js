export const MAX_QUESTION_LENGTH = 500;
export const MAX_ANSWER_LENGTH = 1500;

/** How many earlier exchanges go with a question, so that a follow-up makes sense. */
export const MAX_HISTORY_LENGTH = 3;
