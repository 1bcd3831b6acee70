import { css } from './css';

export const baseStyles = css`
  :root {
    --text-width: calc(min(100vw, 440px) - 64px);
    --radius: 14px;
    --button-radius: 28px;
    --heading-size: 1.9rem;
  }
  * {
    box-sizing: border-box;
    margin: 0;
    min-width: 0;
  }
  [hidden] {
    display: none !important;
  }
  html {
    background: var(--background);
    -webkit-text-size-adjust: 100%;
  }
  body {
    background: var(--tint);
    color: var(--text);
    font: 1rem/1.6 var(--body-font);
    font-variant-numeric: lining-nums;
    font-synthesis: none;
    text-align: center;
    overflow-wrap: break-word;
  }
  main {
    max-width: 480px;
    min-height: 100vh;
    margin: auto;
    background: var(--background);
  }
  @media (min-width: 481px) {
    main {
      box-shadow: 0 0 80px var(--line);
    }
  }
  h1,
  h2,
  h3,
  b {
    color: var(--accent);
    font-weight: 400;
  }
  h1,
  h2,
  .name,
  .ampersand,
  .signature {
    color: var(--accent);
    font-family: var(--name-font);
    line-height: 1.3;
  }
  h2,
  .signature {
    font-size: var(--heading-size);
  }
  h2::after {
    content: '';
    display: block;
    width: 48px;
    margin: 10px auto 4px;
    border-top: 1px solid var(--secondary);
  }
  h3,
  .label {
    color: var(--accent);
    font-size: 0.78rem;
    letter-spacing: 0.18em;
    text-transform: uppercase;
  }
  h3 {
    font-size: 1.05rem;
  }
  h2,
  h3,
  p,
  small {
    text-wrap: balance;
  }
  small {
    display: block;
    color: var(--muted);
    font-size: clamp(0.78rem, 3.7vw, 0.875rem);
  }
  section,
  .panel,
  .closing,
  .error-page {
    display: grid;
    grid-template-columns: 100%;
    gap: 20px;
  }
  section {
    padding: 44px 24px;
  }
  /* --letter-width is the typeface's average width of a lower-case letter, in em. */
  .name {
    display: block;
    font-size: min(var(--name-size), var(--text-width) / var(--letter-count) / var(--letter-width));
    white-space: nowrap;
  }
  .ampersand {
    display: block;
    font-size: calc(var(--name-size) * 0.55);
    line-height: 1;
  }
  .seal {
    width: 104px;
    margin: auto;
    overflow: visible;
  }
  .error-page {
    align-content: center;
    padding: 32px;
  }
  @media (prefers-reduced-motion: no-preference) {
    html:focus-within {
      scroll-behavior: smooth;
    }
  }
  /* A wide screen shows the card opened, with the cover staying beside the inside. */
  @media (min-width: 960px) {
    .card {
      display: grid;
      grid-template-columns: 460px 1fr;
      align-items: start;
      max-width: 1040px;
    }
    .card .cover {
      position: sticky;
      top: 0;
      box-shadow: 4px 0 24px #0002;
    }
    .card .cover .button {
      display: none;
    }
    .card section {
      padding: 56px 72px;
    }
  }
`;
