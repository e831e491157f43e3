// Stands for every image and audio import under Jest.
export default 1;
