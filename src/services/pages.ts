export { SwipedPages as Pages } from './swipedPages';
