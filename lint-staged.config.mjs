export default {
  "*": "prettier --write --ignore-unknown",
};
