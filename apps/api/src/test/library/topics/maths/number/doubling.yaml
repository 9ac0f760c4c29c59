title: Doubling
lessons:
  - title: Two of the same
    scenes:
      - id: laddoos
        title: Two plates
        kind: idea
        steps:
          - show: $4 + 4 = 8$
            say: Two plates hold four laddoos each. That makes eight.
note: To double a number, add it to itself.
tips:
  - Double the tens first, and then the ones.
questions:
  - id: double-it
    difficulty: 1
    scene: laddoos
    pick: { n: 2..49 }
    ask: What is double «n»?
    answer: 2*n
    check: answer - n == n
    hint: Add «n» to itself.
    solution: $«n» + «n» = «2*n»$
  - id: same-meaning
    difficulty: 1
    scene: laddoos
    ask: Which word means the same as double?
    right: Twice
    wrong:
      Half: Halving undoes doubling.
      Thrice: That is three times.
    hint: Think of the number two.
    solution: Twice means two times.
