import { css } from '../css';

export const garden = css`
  :root {
    --name-size: clamp(2.7rem, 6.4vh, 3.6rem);
    --letter-width: 0.42;
    --heading-size: min(2.6rem, 11vw);
    --radius: 18px;
  }
  .cover {
    padding-top: min(8vh, 72px);
  }
  .has-photo {
    --figure-size: clamp(170px, min(29vh, 76vw), 290px);
  }
  /* The wreath lies over the edge of the photo; its last shape, the heart, would cover a face. */
  .has-photo .emblem {
    z-index: 1;
    display: block;
  }
  .has-photo .emblem g:last-child {
    display: none;
  }
  .figure img {
    top: 15%;
    left: 15%;
    width: 70%;
    height: 70%;
    border-radius: 50%;
  }
  .name,
  .signature {
    word-spacing: 0.12em;
  }
  h1 .name {
    line-height: 1.25;
    transform: translateX(-0.4em);
  }
  h1 .name:last-child {
    transform: translateX(0.4em);
  }
  .ceremony {
    padding-top: 64px;
    border-radius: 170px 170px 18px 18px;
  }
  .ceremony h3 {
    padding: 0 12px;
  }
  .closing {
    padding-top: 24px;
  }
`;
