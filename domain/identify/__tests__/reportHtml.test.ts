import { renderReportHtml } from '../reportHtml';

test('escapes every text field', () => {
  const text = '"><script>&';
  const html = renderReportHtml({
    language: text,
    title: text,
    dateText: text,
    photos: [],
    sections: [{ heading: text, lines: [text] }],
  });
  expect(html).not.toContain('<script>');
  expect(html).toContain('<p>&#34;&#62;&#60;script&#62;&#38;</p>');
});
