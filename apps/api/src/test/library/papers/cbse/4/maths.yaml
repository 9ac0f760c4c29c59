papers:
  - id: short
    title: Short paper
    minutes: 5
    marks: 3
    sections:
      - title: Section A
        questions: [mcq, 2 x numeric]
