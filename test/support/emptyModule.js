// Jest's replacement for style sheets and database assets, which only Metro can load.
export default {};
