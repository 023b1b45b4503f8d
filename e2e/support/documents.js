import path from 'node:path';

const MILLIMETRES_PER_POINT = 25.4 / 72;

/** Prints the PDF that the app has shared. Returns its text and each page's size in mm. */
export async function printDocument(phone, name) {
  const html = await phone.page.locator('#print-frame').getAttribute('srcdoc');
  const page = await phone.page.context().newPage();
  await page.setContent(html);
  const outputDirectory = process.env.SCREENSHOT_DIRECTORY;
  const pdf = await page.pdf({
    preferCSSPageSize: true,
    path: outputDirectory && path.join(outputDirectory, `${name}.pdf`),
  });
  const mediaBoxes = pdf
    .toString('latin1')
    .matchAll(/\/MediaBox \[0 0 (\S+) (\S+)\]/g);
  return {
    text: (await page.locator('body').innerText()).replace(/\s+/g, ' '),
    pageSizes: [...mediaBoxes].map(([, ...sides]) =>
      sides.map(points => Math.round(points * MILLIMETRES_PER_POINT)),
    ),
  };
}
