import {createUploadForm} from '@tallyday/dev/apiClient.js';

/** Sends `content`, which is bytes or the lines of a CSV, and returns the response. */
export function sendImport(hr, content, query = '') {
  const form = createUploadForm(
    Array.isArray(content) ? content.join('\n') : content,
  );
  return hr.send('POST', `/admin/imports/people?${query}`, form);
}

export async function previewImport(hr, content) {
  return (await sendImport(hr, content, 'isDryRun=true')).body;
}

export const listActions = ({rows}) => rows.map(row => row.action);
