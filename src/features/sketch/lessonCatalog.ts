import { lessonSchema, type Lesson } from './lesson';
import butterfly from './lessons/butterfly.json';
import castle from './lessons/castle.json';
import chick from './lessons/chick.json';
import dinosaur from './lessons/dinosaur.json';
import dragon from './lessons/dragon.json';
import fish from './lessons/fish.json';
import flower from './lessons/flower.json';
import fox from './lessons/fox.json';
import iceCream from './lessons/ice-cream.json';
import kitten from './lessons/kitten.json';
import ladybug from './lessons/ladybug.json';
import lion from './lessons/lion.json';
import owl from './lessons/owl.json';
import penguin from './lessons/penguin.json';
import puppy from './lessons/puppy.json';
import robot from './lessons/robot.json';
import rocket from './lessons/rocket.json';
import sailboat from './lessons/sailboat.json';
import snail from './lessons/snail.json';
import sun from './lessons/sun.json';
import train from './lessons/train.json';
import turtle from './lessons/turtle.json';
import unicorn from './lessons/unicorn.json';
import whale from './lessons/whale.json';

/** In the order of the list. */
export const LESSONS: readonly Lesson[] = lessonSchema
  .array()
  .parse([
    sun,
    fish,
    iceCream,
    flower,
    ladybug,
    snail,
    sailboat,
    chick,
    kitten,
    puppy,
    rocket,
    owl,
    whale,
    penguin,
    turtle,
    butterfly,
    unicorn,
    dragon,
    dinosaur,
    lion,
    fox,
    robot,
    castle,
    train,
  ]);

export function findLesson(id: string): Lesson | undefined {
  return LESSONS.find((lesson) => lesson.id === id);
}

/** Returns undefined for the last lesson. */
export function findNextLesson(lesson: Lesson): Lesson | undefined {
  return LESSONS[LESSONS.indexOf(lesson) + 1];
}
