import { css } from '../css';

export const bronzeDrum = css`
  :root {
    --name-size: clamp(1.7rem, 4.2vh, 2.3rem);
    --letter-width: 0.7;
    --heading-size: 1.35rem;
    --radius: 0px;
    --button-radius: 0;
  }
  body {
    font-size: 0.95rem;
  }
  h2,
  .name,
  .signature {
    letter-spacing: 0.1em;
    text-transform: uppercase;
  }
  h2::after {
    width: 72px;
    border-top: 4px double var(--secondary);
  }
  .ampersand {
    line-height: 1.4;
  }
  .cover {
    --figure-size: clamp(190px, min(32vh, 76vw), 300px);
    padding: 64px 32px 44px;
  }
  /* The photo replaces the drum's sun, and leaves its ring of birds visible. */
  .has-photo .emblem {
    display: block;
  }
  .figure img {
    top: 20.5%;
    left: 20.5%;
    width: 59%;
    height: 59%;
    border-radius: 50%;
  }
  .panel {
    border: solid var(--secondary);
    border-width: 4px 0;
    border-style: double;
  }
  .wish {
    border-left: 2px solid var(--secondary);
  }
`;
