import { css } from '../css';

export const lotus = css`
  :root {
    --name-size: clamp(2.2rem, 5.2vh, 3rem);
    --letter-width: 0.48;
    --radius: 22px;
  }
  .cover {
    padding: 36px 32px 64px;
    background-image: linear-gradient(var(--tint), transparent 45%);
  }
  .cover .eyebrow,
  .cover h1 {
    order: -1;
  }
  .has-photo .figure {
    width: calc(var(--figure-size) * 1.1);
    height: calc(var(--figure-size) * 1.1);
    margin: 8px 0;
  }
  .figure img {
    border-radius: 50% 6px;
    box-shadow:
      0 0 0 6px var(--background),
      0 0 0 7px var(--outline);
  }
  .panel {
    border-radius: 56px 6px;
  }
  .wish {
    border-radius: 22px 4px;
  }
  .closing {
    padding-top: 24px;
    padding-bottom: 140px;
  }
`;
