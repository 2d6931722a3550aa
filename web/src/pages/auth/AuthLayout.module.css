.layout {
  display: flex;
  min-height: 100dvh;
  background: var(--color-card);
}

.hero {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  justify-content: flex-end;
  gap: 12px;
  padding: 48px;
  background: var(--color-night) url('../../../../assets/sign-in-background.png') center top / cover;
  color: var(--color-on-solid);
}

.credit {
  position: absolute;
  right: 16px;
  bottom: 12px;
}

.card {
  justify-content: center;
  width: min(520px, 100%);
  padding: 48px clamp(24px, 5vw, 72px);
  overflow-wrap: anywhere;
}

/* Invite and reset links are often opened on a phone. */
@media (width < 860px) {
  .layout {
    flex-direction: column;
  }

  .hero {
    flex: none;
    height: 128px;
    padding: 24px 24px 36px;
    /* Shows only the streets above the route, which would run through the name. */
    background-size: 860px;
  }

  .tagline {
    display: none;
  }

  .card {
    align-self: center;
    padding-block: 32px;
  }
}
