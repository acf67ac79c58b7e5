.viewfinder {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.viewfinder[data-torch='true'] {
  filter: brightness(1.25);
}

.viewfinder[data-active='false'] {
  filter: brightness(0);
}
