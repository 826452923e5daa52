import type { State } from "./scenario"

const LONG_TITLE = " with all of the neighbours at the end of the school year"
const LONG_TEXT = ` ${"We talked about it for a long time and then tried again together. ".repeat(6)}https://school.example/an-address-that-is-far-too-long-for-a-single-line-of-text`

const LENGTHEN_CONTENT = `
	UPDATE users SET name = name || '-Wolfeschlegelsteinhausen de Albuquerque';
	UPDATE invites SET name = name || '-Wolfeschlegelsteinhausen', email = 'a.very.long.family.address.' || email;
	UPDATE classes SET name = name || ' Environmental Explorers', term = term || ', second half';
	UPDATE journey_values SET name = name || ' and Thoughtfulness', description = description || '${LONG_TITLE}';
	UPDATE patches SET name = name || ' of the Whole Neighbourhood';
	UPDATE missions SET title = title || '${LONG_TITLE}', instructions = instructions || '${LONG_TEXT}', points = 100;
	UPDATE lessons SET title = title || '${LONG_TITLE}', objectives = objectives || '${LONG_TEXT}', steps = steps || '${LONG_TEXT}';
	UPDATE media_items SET title = title || '${LONG_TITLE}', description = description || '${LONG_TEXT}';
	UPDATE posts SET text = text || '${LONG_TEXT}' WHERE text <> '';
	UPDATE comments SET text = text || '${LONG_TEXT}';
	UPDATE content_reports SET text = text || '${LONG_TEXT}';
	UPDATE submissions SET text = text || '${LONG_TEXT}', feedback = feedback || '${LONG_TEXT}'`

/** The SQL that turns the demo school into the data of a state. Other states use it unchanged. */
export const SQL_BY_STATE: Partial<Record<State, string>> = {
	long: LENGTHEN_CONTENT,
	archived:
		"UPDATE classes SET archived = true; DELETE FROM class_members USING classes WHERE id = class_id AND name <> 'Class 5A'",
}
