import { renderHtmlPage, renderLinkButton, renderParagraph } from '../http/htmlPage';

/** Leaves the code unused, because mail scanners fetch the links in an email. */
export function renderLinkPage(code: string): string {
  return renderHtmlPage(
    'Continue in the app',
    renderParagraph('Open this page on the phone that has Sorrel, then tap the button.') +
      renderLinkButton('Open Sorrel', `sorrel://open-link?code=${encodeURIComponent(code)}`),
  );
}
