import { css } from '../css';

export const doubleHappiness = css`
  :root {
    --name-size: clamp(2.8rem, 6.6vh, 3.8rem);
    --letter-width: 0.39;
    --heading-size: min(2.6rem, 11vw);
    --radius: 6px;
  }
  .cover,
  .closing {
    background-image: radial-gradient(circle at 50% 35%, #fff1, #0003);
  }
  .cover::before,
  .closing::before {
    content: '';
    position: absolute;
    z-index: -1;
    top: 10px;
    right: 10px;
    bottom: 10px;
    left: 10px;
    border: 1px solid var(--secondary);
    outline: 1px solid var(--line);
    outline-offset: -6px;
  }
  .has-photo .figure {
    height: calc(var(--figure-size) * 1.18);
    margin: 4px 0 8px;
  }
  .figure img {
    border-radius: 200px 200px 4px 4px;
    box-shadow:
      0 0 0 1px var(--secondary),
      0 0 0 6px var(--background),
      0 0 0 7px var(--secondary);
  }
  .name,
  .signature {
    word-spacing: 0.12em;
  }
  h1 .name {
    line-height: 1.2;
  }
  .panel {
    border-color: var(--secondary);
    outline: 1px solid var(--line);
    outline-offset: -7px;
  }
`;
