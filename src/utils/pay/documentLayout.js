import {formatMonth} from '@tallyday/domain/common/format';
import {createStyleElement, html} from './markup';

/** Returns the HTML text of a company's document for `month`: its header, then the markup `content`. */
export function renderDocument({
  title,
  month,
  companyName,
  dateText,
  styleSheet,
  content,
}) {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${title}, ${formatMonth(month)}</title>
        ${createStyleElement(styleSheet)}
      </head>
      <body>
        <header>
          <h1 class="fill"><bdi>${companyName}</bdi></h1>
          <div class="end">
            <p class="title">${title}</p>
            <p class="detail">${dateText}</p>
          </div>
        </header>
        ${content}
      </body>
    </html>`.source;
}
