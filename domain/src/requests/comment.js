import {z} from 'zod';
import {createTextSchema, MAX_NOTE_LENGTH} from '../common/validation.js';

export const COMMENT_EVENT_KIND = 'commented';

export const commentSchema = z.object({
  text: createTextSchema(MAX_NOTE_LENGTH, 'Write your comment.'),
});
