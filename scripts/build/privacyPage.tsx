import { renderToStaticMarkup } from 'react-dom/server';
import { PRIVACY_POLICY } from '../../src/content/privacy';

/** The page whose address the stores ask for. */
export function privacyPage(): string {
  const page = (
    <html lang="ar">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="./favicon.ico" />
        <title>{PRIVACY_POLICY.map(({ title }) => title).join(' | ')}</title>
      </head>
      <body style={{ maxWidth: '40em', margin: 'auto', padding: '1em', font: '18px/1.7 system-ui, sans-serif' }}>
        <main>
          {PRIVACY_POLICY.map(({ lang, dir, title, paragraphs }) => (
            <section key={lang} lang={lang} dir={dir}>
              <h1>{title}</h1>
              {paragraphs.map((paragraph) => (
                <p key={paragraph}>{paragraph}</p>
              ))}
            </section>
          ))}
        </main>
      </body>
    </html>
  );
  return `<!doctype html>${renderToStaticMarkup(page)}`;
}
