declare module '*.jpg' {
  export { default } from '*.png';
}
