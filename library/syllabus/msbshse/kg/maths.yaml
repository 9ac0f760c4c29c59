subject: maths
title: Mathematics
textbook: No set textbook (usual pre-primary curriculum)
year: 2026-27
provisional: true
chapters:
  - title: Comparing and Sorting
  - title: Counting
    topics:
      - maths/counting/counting-to-five
      - maths/counting/counting-to-ten
  - title: Shapes Around Us
  - title: Patterns
  - title: Putting Together and Taking Away
  - title: Numbers to Twenty
  - title: My Day and Coins
